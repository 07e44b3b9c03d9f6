import { splitLinks } from './text-links';

const LINK = 'https://example.org/cfp';

describe.each([
  [`See ${LINK}.`, [LINK]],
  [`(see ${LINK}), then Http://example.com!`, [LINK, 'Http://example.com']],
  [`${LINK}_(2027)?track=a,b&tags[]=é#dates`, [`${LINK}_(2027)?track=a,b&tags[]=é#dates`]],
  [`<${LINK}> “${LINK}”`, [LINK, LINK]],
  [`[${LINK}](${LINK})`, [LINK, LINK]],
  [`**${LINK}** \`${LINK}\``, [LINK, LINK]],
  [`${LINK}—before noon`, [LINK]],
  [`詳細は「${LINK}」を参照`, [LINK]],
  ['tel:5550100 file:///notes dueline://focus example.org', []],
  ['Links start with https://.', []],
])('splitLinks on %s', (text, expectedLinks) => {
  it('finds the http and https links', () => {
    const links = splitLinks(text).filter(({ isLink }) => isLink);

    expect(links.map((link) => link.text)).toEqual(expectedLinks);
  });

  it('keeps every character', () => {
    const texts = splitLinks(text).map((segment) => segment.text);

    expect(texts.join('')).toBe(text);
  });
});
