/** Both entry points use this context, although the project in dev/ has no app/ directory. */
export const routeContext = require.context("../app", true, /\.tsx$/);
