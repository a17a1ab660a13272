/** Receives the current stage of an import and, where it is known, its completed `fraction`. */
export type ProgressListener = (stage: string, fraction?: number) => void;
