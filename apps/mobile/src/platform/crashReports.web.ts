// Crashlytics has no web version, and the browser's console already shows the error.
export async function setCrashReportUser() {}
export async function reportCrash() {}
