export function signInMail(
  code: string,
  validMinutes: number,
): Record<'subject' | 'text' | 'html', string> {
  const lead = 'Enter this code to sign in to Turnout:';
  const note = `It works once, for ${validMinutes} minutes. If you did not ask for it, ignore this email.`;
  return {
    subject: `${code} is your Turnout sign-in code`,
    text: `${lead}\n\n${code}\n\n${note}\n`,
    html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;font:16px/1.5 system-ui,sans-serif">
<p>${lead}</p>
<p style="font-size:36px;font-weight:700;letter-spacing:6px;margin:16px 0">${code}</p>
<p>${note}</p>
</body>
</html>`,
  };
}
