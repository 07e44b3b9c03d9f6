/* Makes the browser behave as a phone does. A broad `div:has()` here would slow every action. */
:root {
  color-scheme: light dark;
  background: light-dark(#f7f7f8, #09090b);
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  user-select: none;
}

/* A covered screen keeps its size. At zero height, FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Gesture Handler turns scrolling off under each gesture. On a phone, a row that swipes still scrolls. */
[style*='touch-action: none']:not([role='dialog'] *, [role='status']) {
  touch-action: pan-y !important;
}

/* The sortable list lets the browser scroll from a drag handle, which would cancel a quick drag. */
[aria-hidden='true'] [style*='touch-action: pan-y'] {
  touch-action: none !important;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A wheel's scroll view stops on a cell. */
[role='slider'] > * > * > * {
  scroll-snap-type: y proximity;

  > * > * {
    scroll-snap-align: center;
  }
}

/* The unit picker, as Android's menu. */
select {
  margin: 0 12px !important;
  border: 0;
  background: light-dark(#efeff1, #26262b);
  font: 16px Inter_500Medium !important;
}

/* A switch, at the size that iOS draws it. */
[style*='width: 40px']:has(> [role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}
