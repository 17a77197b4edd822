declare const bundle: { migrations: Record<string, string> };
export default bundle;
