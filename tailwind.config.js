const { kebabCase } = require('es-toolkit');

const { light } = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./{app,components,features}/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((name) => [kebabCase(name), `rgb(var(--${name}) / <alpha-value>)`])),
    },
    extend: {
      borderRadius: { control: '16px', card: '20px', hero: '24px' },
      // Yoga sums widths as 32-bit floats, so five cells of exactly 20% overflow their row at some screen widths.
      width: { '1/5': '19.99%' },
      maxWidth: { content: '720px' },
    },
  },
};
