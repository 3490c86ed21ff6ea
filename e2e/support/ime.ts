/** Types through the browser's IME events. Each step replaces the uncommitted text, and the last is committed. */
export const composeText = async (field, compositionSteps) => {
  await field.click();
  const session = await field.page().context().newCDPSession(field.page());
  for (const text of compositionSteps) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.insertText', { text: compositionSteps.at(-1) });
};
