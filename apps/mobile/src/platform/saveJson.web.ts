export async function saveJson(value: unknown) {
  const href = URL.createObjectURL(new Blob([JSON.stringify(value, null, 2)], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: "pickleball-my-data.json" }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser keeps no copy besides the download itself. */
export function discardSavedJson() {}
