export const share = {
  saveImage: 'Save image',
  saved: 'Image saved to your photos',
  denied:
    'Chalkmark isn’t allowed to add to your photos. Allow it in the system settings, or use Share.',
  failed: 'The image couldn’t be made. Try again.',
  totals: { volume: 'Total volume', reps: 'At bodyweight', duration: 'Total time' },
} as const;
