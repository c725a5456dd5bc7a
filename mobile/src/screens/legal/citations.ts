export interface Citation {
  /** In the publication's own language, so it is not translated. */
  reference: string;
  url: string;
}

export const CITATIONS = {
  restingEnergy: {
    reference:
      'Mifflin MD et al. A new predictive equation for resting energy expenditure in healthy individuals. Am J Clin Nutr, 1990.',
    url: 'https://doi.org/10.1093/ajcn/51.2.241',
  },
  energyDeficit: {
    reference:
      'Jensen MD et al. 2013 AHA/ACC/TOS guideline for the management of overweight and obesity in adults. Circulation, 2014.',
    url: 'https://doi.org/10.1161/01.cir.0000437739.71477.ee',
  },
  macros: {
    reference:
      'Institute of Medicine. Dietary Reference Intakes for Energy, Carbohydrate, Fiber, Fat, Fatty Acids, Cholesterol, Protein, and Amino Acids, 2005.',
    url: 'https://doi.org/10.17226/10490',
  },
  foods: {
    reference:
      'U.S. Department of Agriculture. National Nutrient Database for Standard Reference, Releases 28 and 24.',
    url: 'https://fdc.nal.usda.gov',
  },
  products: {
    reference:
      'Open Food Facts contributors. Open Food Facts, under the Open Database License 1.0.',
    url: 'https://world.openfoodfacts.org/terms-of-use',
  },
  activities: {
    reference:
      'Herrmann SD et al. 2024 Adult Compendium of Physical Activities. J Sport Health Sci, 2024.',
    url: 'https://doi.org/10.1016/j.jshs.2023.10.010',
  },
  water: {
    reference:
      'Institute of Medicine. Dietary Reference Intakes for Water, Potassium, Sodium, Chloride, and Sulfate, 2005.',
    url: 'https://doi.org/10.17226/10925',
  },
  fertileWindow: {
    reference:
      'Wilcox AJ et al. The timing of the "fertile window" in the menstrual cycle. BMJ, 2000.',
    url: 'https://doi.org/10.1136/bmj.321.7271.1259',
  },
  fasting: {
    reference:
      'de Cabo R, Mattson MP. Effects of intermittent fasting on health, aging, and disease. N Engl J Med, 2019.',
    url: 'https://doi.org/10.1056/NEJMra1905136',
  },
} satisfies Record<string, Citation>;
