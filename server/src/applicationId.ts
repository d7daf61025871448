/** The iOS bundle id, which is also the APNs topic, and the Android package name. */
export const APPLICATION_ID = 'app.keychime';
