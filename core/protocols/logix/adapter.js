export class LogixAdapter {}
