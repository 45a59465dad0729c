// Stands in for React Native, of which the services use only this.
export const Platform = { OS: "ios" }
