import * as z from "zod";

export const emailSchema = z
  .string("Enter your email address")
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long")
  .pipe(z.email("Enter an email address such as ann@example.com"));

export const signInCodeSchema = z
  .string("Enter the six-digit code")
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "The code has six digits");

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeAnswerSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const tokenSchema = z.object({ token: z.string() });
export const signOutSchema = z.object({ everywhere: z.boolean().default(false) });
