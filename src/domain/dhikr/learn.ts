// Sorts the lessons, topics and questions into sections, and searches them.
import { lessonSections, type Block, type ContentItem, type ContentOf } from '../catalog/content';
import { foldLatin } from '../text/fold';

export const learnSections = [...lessonSections, 'topic', 'qa'] as const;
export type LearnSection = (typeof learnSections)[number];
export type Article = ContentOf<'lesson' | 'topic' | 'qa'>;

export const isArticle = (item: ContentItem): item is Article =>
  item.type === 'lesson' || item.type === 'topic' || item.type === 'qa';

export const articlesIn = (items: readonly ContentItem[], section: LearnSection): Article[] =>
  items.filter(isArticle).filter((item) => (item.type === 'lesson' ? item.section : item.type) === section);

function textsOf(block: Block): (string | undefined)[] {
  switch (block.kind) {
    case 'heading':
    case 'paragraph':
      return [block.text];
    case 'steps':
      return block.steps;
    case 'example':
      return [block.arabic, block.translit, block.meaning];
    case 'letter':
      return [block.name, block.forms.isolated, block.sound];
    case 'verses':
      return [block.translit, block.note];
  }
}

/** Each with a space in front, so that a word's start is found with `includes`. */
interface Folded {
  title: string;
  whole: string;
}

const folded = new WeakMap<Article, Folded>();

function foldedOf(article: Article): Folded {
  const { title, body, blocks } = article;
  const fold = (): Folded => ({
    title: ` ${foldLatin(title)}`,
    whole: ` ${foldLatin([title, body, ...blocks.flatMap(textsOf)].join(' '))}`,
  });
  return folded.get(article) ?? folded.set(article, fold()).get(article)!;
}

/** The articles in which every typed word starts a word, those that match by title first. */
export function searchArticles(articles: readonly Article[], query: string): Article[] {
  const typed = foldLatin(query);
  if (!typed) return [];
  const words = [...new Set(typed.split(' '))].map((word) => ` ${word}`);
  const hasAll = (text: string): boolean => words.every((word) => text.includes(word));
  const found = articles.filter((article) => hasAll(foldedOf(article).whole));
  const byTitle = (article: Article): boolean => hasAll(foldedOf(article).title);
  return [...found.filter(byTitle), ...found.filter((article) => !byTitle(article))];
}
