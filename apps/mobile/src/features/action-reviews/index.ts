export { ServiceReviews } from "./components/service-reviews";
export { actionReviewScreens } from "./screen-definitions";
