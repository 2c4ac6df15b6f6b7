const { kebabCase } = require('es-toolkit');

const { light } = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./{app,components,features}/**/*.tsx', './dev/{components,stand-ins}/**/*.tsx'],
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
      maxWidth: { content: '720px' },
    },
  },
};
