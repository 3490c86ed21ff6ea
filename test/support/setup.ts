import { beforeEach } from '@jest/globals';
import fc from 'fast-check';
import { setTimeZone } from './timeZone';

const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

fc.configureGlobal({ seed: 20270301 });

setTimeZone(DEFAULT_TIME_ZONE);
beforeEach(() => setTimeZone(DEFAULT_TIME_ZONE));
