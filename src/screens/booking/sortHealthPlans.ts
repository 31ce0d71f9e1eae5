/** The plan that the user searches by comes first. The server's spelling of it may differ in case. */
export function sortHealthPlans(healthPlans: string[], chosenPlan: string | undefined): string[] {
  const isChosen = (name: string) => name.toLowerCase() === chosenPlan?.toLowerCase();
  return [...healthPlans.filter(isChosen), ...healthPlans.filter((name) => !isChosen(name))];
}
