/** The editor reports only bodies, so an undo or redo of an import is recognised by its body. */
interface SourceHistory {
  body: string;
  sourceUrl: string | undefined;
  /** The URL of an import that the editor has not applied yet. */
  pendingUrl?: string;
  /** The `sourceUrl` of the bodies just before and just after each import. */
  urlsByBody: ReadonlyMap<string, string | undefined>;
}

export function createSourceHistory(body: string, sourceUrl: string | undefined): SourceHistory {
  return { body, sourceUrl, urlsByBody: new Map() };
}

export function applyBodyChange(history: SourceHistory, body: string): SourceHistory {
  const { sourceUrl, pendingUrl, urlsByBody } = history;
  if (pendingUrl === undefined) {
    return { body, sourceUrl: urlsByBody.has(body) ? urlsByBody.get(body) : sourceUrl, urlsByBody };
  }
  return {
    body,
    sourceUrl: pendingUrl,
    urlsByBody: new Map(urlsByBody).set(history.body, sourceUrl).set(body, pendingUrl),
  };
}
