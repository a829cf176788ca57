export const tapFeedback = () => undefined;
