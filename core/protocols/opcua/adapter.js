export class OpcuaAdapter {}
