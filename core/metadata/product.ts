/** A price as the page's markup states it, before anything is made of it. */
export interface StatedPrice {
  amount: string;
  currency: string | null;
}

/** What one kind of markup says about the product that the page is about. */
export interface StatedProduct {
  name: string | null;
  image: string | null;
  brand: string | null;
  /** The likeliest first. */
  prices: StatedPrice[];
}
