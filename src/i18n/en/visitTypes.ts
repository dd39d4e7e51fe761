export const visitTypes = {};
