export const DRINKS_TERMS = {
  coffee: 'coffee, espresso, latte, latte art, cappuccino, flat white, cold brew, café',
  tea: 'tea, chai, matcha, oolong, rooibos, teahouse',
  bubble_tea: 'bubble tea, boba, boba tea',
  yerba_mate: 'yerba mate, chimarrão, tereré',
  smoothies: 'smoothies, smoothie, juicing',
  mocktails: 'mocktails, mocktail, alcohol free cocktail, non alcoholic cocktail',
  wine: 'wine, winery, vineyard, sommelier',
  craft_beer: 'craft beer, beer, brewery, home brewing, real ale',
  cocktails: 'cocktails, cocktail, mixology, negroni',
  whisky: 'whisky, whiskey, bourbon, single malt',
};
