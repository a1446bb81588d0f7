/* global INPUT */
import { outcome } from '../../scripts/lib/outcome.mjs';

print(JSON.stringify(INPUT.map(outcome)));
