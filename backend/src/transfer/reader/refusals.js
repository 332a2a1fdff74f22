import { formatCount, MAX_IMPORT_ROWS } from '@tackline/domain';
import { Refusal } from '../../core/Refusal.js';

export const badFile = message => new Refusal('invalid-argument', message, { reason: 'bad_file' });

export const tooManyRows = () =>
    badFile(
        `This file has more than ${formatCount(MAX_IMPORT_ROWS)} rows. Split it and import each part.`,
    );
