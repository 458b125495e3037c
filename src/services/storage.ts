export interface StorageServices {}
