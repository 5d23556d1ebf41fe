import { formatPlanTerms } from './planTerms';

test('an eligible yearly plan states the trial and the price after it', () => {
  expect(
    formatPlanTerms({ id: 'yearly', localisedPrice: '฿1,990', isTrialEligible: true }),
  ).toEqual({
    price: '฿1,990 / year',
    offer: '7-day free trial, then ฿1,990 a year',
    renewal:
      'Renews automatically at ฿1,990 a year unless you cancel at least 24 hours before the trial or period ends.',
  });
});

test('the monthly plan offers no trial even if the store reports eligibility', () => {
  const terms = formatPlanTerms({ id: 'monthly', localisedPrice: '9,99 €', isTrialEligible: true });

  expect(terms.offer).toBe('Billed every month');
});
