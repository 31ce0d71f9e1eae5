/** The lengths that the server accepts. */
export const TEXT_LIMITS = {
  password: { minLength: 8, maxLength: 128 },
  guardianName: { minLength: 2, maxLength: 100 },
  nickname: { minLength: 0, maxLength: 30 },
  patientName: { minLength: 1, maxLength: 100 },
  appointmentNote: { minLength: 0, maxLength: 500 },
  reviewText: { minLength: 0, maxLength: 1000 },
  streetAddress: { minLength: 0, maxLength: 160 },
  biography: { minLength: 0, maxLength: 600 },
  practiceLabel: { minLength: 1, maxLength: 40 },
  ownedProductName: { minLength: 1, maxLength: 80 },
  ingredientList: { minLength: 0, maxLength: 4000 },
  searchQuery: { minLength: 0, maxLength: 100 },
} as const;
