import MarkdownIt from 'markdown-it';

/** CommonMark with tables and strikethrough, as in the console's preview. HTML stays text. */
export const markdownParser = new MarkdownIt();

function getTokenText({ type, block, children, content }) {
  if (children) return `${children.map(getTokenText).join('')} `;
  return block || type.endsWith('break') ? `${content} ` : content;
}

/** Returns the text that a reader sees, image captions included, on one line. */
export function extractPlainText(markdown) {
  const blocks = markdownParser
    .parse(markdown, {})
    .map((token) =>
      getTokenText(token)
        .replace(/[ \n]+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
  // A heading, caption or table cell has no punctuation to separate it from the next block.
  return blocks
    .join('\n')
    .replace(/([.!?:])\n/g, '$1 ')
    .replace(/\n/g, ' · ');
}

/** Removes the addresses of links and images, at a fraction of the cost of parsing. */
export function removeLinkTargets(markdown) {
  return markdown.replace(/\]\([^()]*\)|^\[[^[\]\n]+\]:.*/gm, ' ');
}
