// A browser's TextDecoder already supports every encoding.
export {};
