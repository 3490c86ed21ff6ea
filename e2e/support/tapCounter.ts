/**
 * Returns the number of taps that `performFlow` makes in the app. Typing is not counted.
 * A picker counts twice: one tap opens it and one chooses.
 */
export const countTaps = async (page, performFlow) => {
  const counter = await page.getByRole('main').evaluateHandle(appElement => {
    const state = { tapCount: 0 };
    appElement.addEventListener(
      'pointerdown',
      () => (state.tapCount += 1),
      true,
    );
    appElement.addEventListener(
      'change',
      ({ target }) => {
        if (target.matches('select, [type=date], [type=time]'))
          state.tapCount += 2;
      },
      true,
    );
    return state;
  });
  await performFlow();
  return counter.evaluate(({ tapCount }) => tapCount);
};
