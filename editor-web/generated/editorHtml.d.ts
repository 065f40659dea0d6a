/** The whole editor page, written by editor-web/build.ts. */
export const editorHtml: string;
