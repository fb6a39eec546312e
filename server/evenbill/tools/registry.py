from evenbill.tools.definition import Tool

TOOLS = {
    tool.id: tool
    for tool in [
        Tool("coverage"),
        Tool("appeal"),
        Tool("enrollment"),
        Tool("eob"),
        Tool("negotiator"),
        Tool("estimator"),
        Tool("prescription"),
        Tool("mental_health"),
        Tool("year_end"),
    ]
}
