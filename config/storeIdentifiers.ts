/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.kasane.study';

/** The id of the one-time Pro product in both stores. */
export const PRO_PRODUCT_ID = 'app.kasane.study.pro';
