export * from "./builders";
export * from "./ScriptedServer";
