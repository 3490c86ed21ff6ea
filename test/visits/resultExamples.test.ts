import { expect, test } from '@jest/globals';
import { parseResults } from '../../src/domain/results/parseResults';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { LANGUAGES } from '../../src/shared/language';

test.each(LANGUAGES)(
  'the reader recognises every value in the %s placeholders',
  language => {
    const { t } = createLanguageFormatter(language);
    expect(parseResults(t('visits.results.example.hormones'))).toHaveLength(2);
    expect(parseResults(t('visits.results.example.follicles'))).toHaveLength(3);
  },
);
