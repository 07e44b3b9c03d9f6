import { getDetailUrl, splitLinks } from './text-links';

const LINK = 'https://example.org/cfp';

describe.each([
  [`See ${LINK}.`, [LINK]],
  [`(see ${LINK}), then Http://example.com!`, [LINK, 'http://example.com']],
  [`${LINK}_(2027)?track=a,b&tags[]=é#dates`, [`${LINK}_(2027)?track=a,b&tags[]=é#dates`]],
  [`<${LINK}> “${LINK}”`, [LINK, LINK]],
  [`[${LINK}](${LINK})`, [LINK, LINK]],
  [`**${LINK}** \`${LINK}\``, [LINK, LINK]],
  [`${LINK}—before noon`, [LINK]],
  [`詳細は「${LINK}」を参照`, [LINK]],
  ['Upload at example.org/cfp or docs.example.dev', [LINK, 'https://docs.example.dev']],
  ['Write to office@example.org.', ['mailto:office@example.org']],
  ['Run main.py and read notes.md', []],
  ['tel:5550100 file:///notes dueline://focus ftp://example.org javascript:alert(1)', []],
  ['Links start with https://.', []],
])('splitLinks on %s', (text, expectedUrls) => {
  it('finds the web and email addresses', () => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  });

  it('keeps every character', () => {
    const texts = splitLinks(text).map((segment) => segment.text);

    expect(texts.join('')).toBe(text);
  });
});

it.each([
  ['Office', '+1 (212) 555-0142', 'tel:+12125550142'],
  ['Office', '212-555-0142', 'tel:2125550142'],
  ['Office', '+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['Office', '020 7946 0958', 'tel:02079460958'],
  ['Phone', '5550142', 'tel:5550142'],
  ['Student no.', '20417788', null],
  ['Sent', '2027-01-15', null],
  ['Sent', '01.02.2027', null],
  ['Budget', '1 250 000', null],
  ['Phone', 'Ask at the desk', null],
  ['Form', ` ${LINK} `, LINK],
  ['Room', 'Second floor, see example.org/cfp', LINK],
])('getDetailUrl reads %s "%s" as %s', (label, value, expectedUrl) => {
  expect(getDetailUrl(value, label)).toBe(expectedUrl);
});
