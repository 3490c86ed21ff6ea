const { writeFileSync } = require('node:fs');
const { collectLicences } = require('./collectLicences');

writeFileSync(
  'src/features/about/licences.json',
  `${JSON.stringify(collectLicences(), null, 2)}\n`,
);
