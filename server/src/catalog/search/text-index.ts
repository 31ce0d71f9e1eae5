import { memoize } from '../../common/text/memoize.js';
import type { CatalogProduct } from '../catalog-product.js';
import {
  ACTIVE_SEARCH_TEXT,
  CATEGORY_SEARCH_TEXT,
  getQueryWords,
  splitSearchWords,
} from './search-words.js';

const FIELD_WEIGHTS = { name: 8, brand: 8, category: 4, keyIngredient: 4, ingredient: 2 };
const WHOLE_WORD_BONUS = 1;

/** The products that hold one word, with the weight of the best field that holds it. */
interface Postings {
  productIndexes: number[];
  weights: number[];
}

/** By descending weight. */
function getWeightedTexts(product: CatalogProduct): [weight: number, texts: string[]][] {
  return [
    [FIELD_WEIGHTS.name, [product.name]],
    [FIELD_WEIGHTS.brand, [product.brand]],
    [FIELD_WEIGHTS.category, [CATEGORY_SEARCH_TEXT[product.category]]],
    [FIELD_WEIGHTS.keyIngredient, product.keyIngredients],
    [FIELD_WEIGHTS.keyIngredient, product.keyActives.map((active) => ACTIVE_SEARCH_TEXT[active])],
    [FIELD_WEIGHTS.ingredient, product.ingredients],
    [FIELD_WEIGHTS.ingredient, product.actives.map((active) => ACTIVE_SEARCH_TEXT[active])],
  ];
}

/**
 * An inverted index of names, brands and ingredients. It lives in memory beside the products,
 * because a page needs the count of all matches after a filter that only TypeScript can evaluate.
 */
export class TextIndex {
  private readonly postingsByWord = new Map<string, Postings>();
  private readonly productCount: number;

  constructor(products: readonly CatalogProduct[]) {
    this.productCount = products.length;
    const getWords = memoize(splitSearchWords);
    for (const [productIndex, product] of products.entries()) {
      for (const [weight, texts] of getWeightedTexts(product)) {
        for (const word of texts.flatMap(getWords)) this.addPosting(word, productIndex, weight);
      }
    }
  }

  /** A score per product index: 0 unless each word of `query` starts some word of the product. */
  scoreProducts(query: string): Uint16Array {
    const [firstWord, ...otherWords] = getQueryWords(query);
    if (firstWord === undefined) return new Uint16Array(this.productCount);

    const scores = this.scoreWord(firstWord);
    for (const word of otherWords) {
      const wordScores = this.scoreWord(word);
      for (let index = 0; index < scores.length; index++) {
        const score = scores[index];
        const wordScore = wordScores[index];
        scores[index] = score && wordScore ? score + wordScore : 0;
      }
    }
    return scores;
  }

  private addPosting(word: string, productIndex: number, weight: number): void {
    const postings = this.postingsByWord.get(word);
    if (!postings) {
      this.postingsByWord.set(word, { productIndexes: [productIndex], weights: [weight] });
    } else if (postings.productIndexes.at(-1) !== productIndex) {
      postings.productIndexes.push(productIndex);
      postings.weights.push(weight);
    }
  }

  private scoreWord(prefix: string): Uint16Array {
    const scores = new Uint16Array(this.productCount);
    this.postingsByWord.forEach(({ productIndexes, weights }, word) => {
      if (!word.startsWith(prefix)) return;
      const bonus = word === prefix ? WHOLE_WORD_BONUS : 0;
      for (let position = 0; position < productIndexes.length; position++) {
        const productIndex = productIndexes[position] ?? 0;
        const score = (weights[position] ?? 0) + bonus;
        if (score > (scores[productIndex] ?? 0)) scores[productIndex] = score;
      }
    });
    return scores;
  }
}
