export type ScanMode = 'barcode' | 'ingredients';

/** What is already known of the product whose ingredient list is about to be scanned. */
export interface ScanTarget {
  barcode?: string;
  /** Set for a catalog product, whose list is then sent as a correction. */
  productId?: string;
  productName?: string;
  /** The label scan that the new photo or text replaces. */
  scanId?: string;
}
