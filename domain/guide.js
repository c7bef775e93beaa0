import { getLocalizedField } from './language';
import { removeLinkTargets } from './markdown';
import { normalizeText } from './textSearch';

const WORDS_PER_MINUTE = 180;

export function findChapter(guide, chapterNumber) {
  return guide?.chapters.find(({ number }) => number === chapterNumber) ?? null;
}

export function findPage(guide, pageId) {
  return guide?.pages.find(({ id }) => id === pageId) ?? null;
}

export function listChapterPages(guide, chapterNumber) {
  return guide.pages.filter(({ chapter }) => chapter === chapterNumber);
}

export function findCoverImage(pages) {
  return pages.find(({ images }) => images.length > 0)?.images[0] ?? null;
}

export function estimateReadingMinutes(body) {
  return Math.max(1, Math.round(body.split(/\s+/).length / WORDS_PER_MINUTE));
}

/** Normalizes the text that a reader of `language` sees, once for all queries. */
export function buildSearchIndex(pages, language) {
  return pages.map((page) => {
    const title = normalizeText(getLocalizedField(page, 'title', language));
    const body = normalizeText(removeLinkTargets(getLocalizedField(page, 'body', language)));
    return { page, title, text: `${title} ${body}` };
  });
}

/** Returns the pages that match all `patterns`: by their title first, then in reading order. */
export function searchPages(searchIndex, patterns) {
  const matchesAll = (text) => patterns.every((pattern) => pattern.test(text));
  const entries = searchIndex.filter(({ text }) => matchesAll(text));
  return [
    ...entries.filter(({ title }) => matchesAll(title)),
    ...entries.filter(({ title }) => !matchesAll(title)),
  ].map(({ page }) => page);
}
