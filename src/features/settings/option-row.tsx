import type { ReactElement } from 'react';

import { useOverlays } from '@/components/overlay/overlay-context';
import { SheetHeader, SheetScrollView } from '@/components/overlay/sheet-content';
import { CardSegment } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ChoiceRow, NavigationRow } from '@/components/ui/list-row';
import type { Settings } from '@/domain/types';
import { useActions, useAppState } from '@/hooks/use-runtime';

export interface Option<Name extends keyof Settings> {
  readonly value: Settings[Name];
  readonly label: string;
  readonly caption?: string;
}

interface OptionRowProps<Name extends keyof Settings> {
  readonly settingName: Name;
  readonly options: readonly Option<Name>[];
  readonly icon: IconName;
  readonly title: string;
  readonly explanation: string;
}

/** Shows one setting, and opens a sheet of its options. */
export function OptionRow<Name extends keyof Settings>(props: OptionRowProps<Name>): ReactElement {
  const { settingName, options, icon, title } = props;
  const { openSheet } = useOverlays();
  const currentValue = useAppState((state) => state.settings[settingName]);
  return (
    <NavigationRow
      icon={icon}
      title={title}
      value={options.find((option) => option.value === currentValue)?.label}
      onPress={() => openSheet({ label: title, content: <OptionSheet {...props} /> })}
    />
  );
}

function OptionSheet<Name extends keyof Settings>({
  settingName,
  options,
  title,
  explanation,
}: OptionRowProps<Name>): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlays();
  const currentValue = useAppState((state) => state.settings[settingName]);

  function selectValue(value: Settings[Name]): void {
    actions.updateSettings({ [settingName]: value });
    closeSheet();
  }

  return (
    <SheetScrollView>
      <SheetHeader title={title} message={explanation} />
      {options.map(({ value, label, caption }, index) => (
        <CardSegment key={label} items={options} index={index}>
          <ChoiceRow
            title={label}
            subtitle={caption}
            isSelected={value === currentValue}
            onPress={() => selectValue(value)}
          />
        </CardSegment>
      ))}
    </SheetScrollView>
  );
}
