import { describe, expect, test } from '@jest/globals';
import { parseResults } from '../../src/domain/results/parseResults';
import { createLanguageFormatter } from '../../src/features/localisation/formatter';
import { formatReading } from '../../src/features/results/formatReading';

const { t } = createLanguageFormatter('en');

const listReadings = text =>
  parseResults(text).map(reading => formatReading(t, reading));

describe('hormones', () => {
  test.each([
    ['E2 1,480 LH 2.1 P4 <0.1', ['E2 1,480', 'LH 2.1', 'P4 <0.1']],
    ['ｅ２：１４８０、ＬＨ＝２．１', ['E2 1,480', 'LH 2.1']],
    ['E2=38,LH4.1,FSH7.2', ['E2 38', 'LH 4.1', 'FSH 7.2']],
    ['E2 38/LH 4.1', ['E2 38', 'LH 4.1']],
    ['E2 - 612\nP4 - 0.4', ['E2 612', 'P4 0.4']],
    ['E2は１、４８０でした。LH値 2。1', ['E2 1,480', 'LH 2.1']],
    ['Oestradiol was 612. Progesterone 0.4.', ['E2 612', 'P4 0.4']],
    ['エストラジオール(E2) 612', ['E2 612']],
    ['LH 2,1 P4 0,65', ['LH 2.1', 'P4 0.65']],
    ['P4 0.1未満 hCG≧1000', ['P4 <0.1', 'hCG ≥1,000']],
    ['β-hCG 152 mIU/ml', ['hCG 152 mIU/mL']],
    ['E2 (pg/mL): 612', ['E2 612 pg/mL']],
    ['TSH 1.8 μIU/mL', ['TSH 1.8 µIU/mL']],
    ['5/12 E2 612\n5/14 E2 1480', ['E2 612', 'E2 1,480']],
    ['E2 612 (5/12)', ['E2 612']],
    ['E2 2400 trigger tonight', ['E2 2,400']],
    ['E2 pending LH 2.1', ['LH 2.1']],
    ['E2 5400 pmol/L 17', ['E2 5,400 pmol/L']],
  ])('reads %j', (text, expected) => {
    expect(listReadings(text)).toEqual(expected);
  });
});

describe('follicles and lining', () => {
  test.each([
    [
      'R 18, 16, 14 / L 17 15 EM 9.5',
      ['Right 18, 16, 14 mm', 'Left 17, 15 mm', 'Lining 9.5 mm'],
    ],
    ['右18mm×2 左15 内膜9.5', ['Right 18×2 mm', 'Left 15 mm', 'Lining 9.5 mm']],
    ['R18,16/L17', ['Right 18, 16 mm', 'Left 17 mm']],
    ['右卵胞：１２、９　子宮内膜厚８㎜', ['Right 12, 9 mm', 'Lining 8 mm']],
    ['右18ミリが2個と15ミリ', ['Right 18×2, 15 mm']],
    ['Left ovary: 18.5 x2, 12', ['Left 18.5×2, 12 mm']],
    ['R (18, 16) L (17)', ['Right 18, 16 mm', 'Left 17 mm']],
    ['右3個（18、16、14） 左0', ['Right 18, 16, 14 mm']],
    ['R 2 follicles: 18, 16', ['Right 18, 16 mm']],
    ['右8mm×6 左5mm', ['Right 8×6 mm', 'Left 5 mm']],
    ['follicles 18 and 16', ['Follicles 18, 16 mm']],
    ['R 18, 10-12', ['Right 18 mm']],
    ['R 18 16\n14 May again', ['Right 18, 16 mm']],
    ['lining 9,5mm', ['Lining 9.5 mm']],
    ['内膜9.5mm 3層', ['Lining 9.5 mm']],
  ])('reads %j', (text, expected) => {
    expect(listReadings(text)).toEqual(expected);
  });
});

describe.each([
  [
    'a date or time',
    [
      'hCG 5/12',
      'hCG 12 May',
      'hCG 5月12日',
      'hCG 2027-05-12',
      'hCG 2027.5.12',
      'hCG 21:30',
      'hCG 9 pm',
      'R 12/5',
    ],
  ],
  [
    'a range or trend',
    [
      'E2 300-400',
      'E2 300〜400',
      'E2 300 to 400',
      'E2 300→800',
      'E2 300 pg/mL → 800 pg/mL',
      'EM 8-9',
      'EM 8mm-9mm',
      '右10mm以下',
    ],
  ],
  [
    'a dose',
    ['hCG 5000 IU', 'FSH 150単位', 'hCG5000注射', 'P4 200mg', 'E2 2 mg'],
  ],
  [
    'a count',
    [
      '右3個 左2個',
      'R 5 follicles',
      'R 5 small',
      'R 3 L 2',
      'R 3 (18, 16, 14)',
      'AFC R 5 L 6',
      '胞状卵胞 右5、左6',
    ],
  ],
  [
    'an ambiguous number',
    [
      'E2 1.480',
      'E2 1 480',
      'E2 18,16',
      'E21480',
      'R 1,480',
      'R 18,5',
      'R 18×16',
      'R 10×9',
      'R 10mm×9mm',
      'R 2×18mm',
    ],
  ],
  ['another notation', ['E2 1.2k', 'E2 1e3', 'E2 10²', 'hCG 1.2万', 'E2 -5']],
  ['an unsupported unit', ['E2 148 ng/dL', 'EM 1.1 cm', 'R 2.1, 1.8 cm']],
  ['a value shared by two labels', ['LH/FSH 1.2', 'LH/FSH 5.2/7.1', '左右18']],
  ['a label inside a word', ['Doctor 18', 'total 15', 'item 9', "I'll 12"]],
])('leaves %s as text', (_, texts) => {
  test.each(texts)('%s', text => {
    expect(parseResults(text)).toEqual([]);
  });
});
