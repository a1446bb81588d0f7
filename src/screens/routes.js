import { findModule } from '../utils/calculators/registry.js';

export function calculatorParams(key, rest) {
  const [module, subType] = key.split('/');
  return { ...rest, module, subType };
}

/** Opens a module's key or a calculator's, from any tab. */
export function openEntry(navigation, key, rest) {
  const { tab, calculators } = findModule(key);
  if (tab) navigation.navigate(tab);
  else navigation.navigate('Calculator', calculatorParams(key.includes('/') ? key : calculators[0].key, rest));
}
