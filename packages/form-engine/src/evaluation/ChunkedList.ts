const CHUNK_SIZE = 64;

/** A list stored in chunks, so that a copy with a few changes shares almost all its memory. */
export class ChunkedList<T> {
  private readonly chunks: T[][];
  private readonly sharedChunks: readonly T[][];

  /** Creates an empty list, or a copy of `source` that can be changed without changing `source`. */
  constructor(source?: ChunkedList<T>) {
    this.sharedChunks = source?.chunks ?? [];
    this.chunks = [...this.sharedChunks];
  }

  get(index: number): T | undefined {
    return this.chunks[Math.floor(index / CHUNK_SIZE)]?.[index % CHUNK_SIZE];
  }

  set(index: number, item: T): void {
    const chunkIndex = Math.floor(index / CHUNK_SIZE);
    let chunk = this.chunks[chunkIndex];
    if (!chunk || chunk === this.sharedChunks[chunkIndex]) {
      chunk = chunk ? [...chunk] : new Array<T>(CHUNK_SIZE);
      this.chunks[chunkIndex] = chunk;
    }
    chunk[index % CHUNK_SIZE] = item;
  }

  /** Compares items by identity with those of a list of the same length. Skips shared chunks. */
  listChangedIndexes(previous: ChunkedList<T>): number[] {
    const changedIndexes: number[] = [];
    this.chunks.forEach((chunk, chunkIndex) => {
      const previousChunk = previous.chunks[chunkIndex];
      if (chunk !== previousChunk) {
        chunk.forEach((item, itemIndex) => {
          if (item !== previousChunk?.[itemIndex]) {
            changedIndexes.push(chunkIndex * CHUNK_SIZE + itemIndex);
          }
        });
      }
    });
    return changedIndexes;
  }
}
