// The types of bundle.generated.js, which build.js writes whenever Metro starts.
export const mediaPageHtml: string;
export const frameWorkerSource: string;
