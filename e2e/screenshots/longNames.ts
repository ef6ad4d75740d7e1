export const LONG_WORD = 'Donaudampfschifffahrtsgesellschaft'.repeat(3).slice(0, 80);
export const LONG_TITLE =
  'The Worshipful Company of Heating and Ventilating Engineers, North Yorkshire Training Centre';
