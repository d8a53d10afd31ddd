export class S7Adapter {}
