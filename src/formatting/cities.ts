/** Of the large cities, only Rio de Janeiro always takes an article: "do Rio", but "de Recife". */
export function getCityOptions(city: string) {
  return {
    city,
    context: city.startsWith('Rio de Janeiro') ? ('withArticle' as const) : undefined,
  };
}
