module.exports = {
  ...require('../mobile/tailwind.config'),
  content: ['../mobile/src/**/*.{ts,tsx}', './{menu,standIns,watch}/**/*.{ts,tsx}', './*.tsx'],
};
