export interface TaskProgress {
  /** The file or song in progress. */
  name: string;
  completedCount: number;
  totalCount: number;
}

export interface TaskControl {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}
