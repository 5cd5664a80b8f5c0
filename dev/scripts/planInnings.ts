// Usage: npm run plan-innings -- FILE
// FILE holds an array of `RotationScenario`. Prints one JSON line per scenario: the player id at each position in each inning.
import { readFileSync } from 'node:fs';

import { buildInningGrid, isFieldingCell } from '../../src/domain/rotation/inningGrid';
import { planInningsSync } from '../../test/rotationPlans';
import { convertScenario, type RotationScenario } from './rotationScenario';

const scenarios: RotationScenario[] = JSON.parse(readFileSync(process.argv[2], 'utf8'));

scenarios.forEach((scenario, scenarioIndex) => {
    const { rows } = buildInningGrid(planInningsSync(convertScenario(scenario, scenarioIndex)));
    const innings = Array.from({ length: scenario.inningCount }, (_, column) =>
        Object.fromEntries(
            rows.flatMap(({ playerId, cells }) => (isFieldingCell(cells[column]) ? [[cells[column], playerId]] : []))
        )
    );
    console.log(JSON.stringify({ innings }));
});
