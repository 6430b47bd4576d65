interface Party {
  displayName: string;
  email: string;
}

interface Report {
  id: string;
  createdAt: string;
  reason: string;
  quote: string | null;
  subject: Party;
  reporter: Party;
}

// Control codes could drive the terminal, and line breaks or direction marks could forge another report.
const UNPRINTABLE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const quoted = (text: string) =>
  JSON.stringify(text).replace(
    UNPRINTABLE,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, "0")}`
  );

const named = ({ displayName, email }: Party) => `${quoted(displayName)} <${email}>`;

export function describeReport({ id, createdAt, reason, quote, subject, reporter }: Report) {
  return [
    `${createdAt}  ${id}`,
    `  About:   ${named(subject)}`,
    `  From:    ${named(reporter)}`,
    `  Reason:  ${quoted(reason)}`,
    ...(quote === null ? [] : [`  Message: ${quoted(quote)}`])
  ].join("\n");
}
