package area_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/server/internal/area"
)

func TestAreaIsNamedAfterTheCityAndNotASuburb(t *testing.T) {
	t.Parallel()
	for expected, position := range map[string]area.Area{
		"Lisbon":        area.Round(38.76, -9.16),
		"Porto":         area.Round(41.1496, -8.611),
		"Toronto":       area.Round(43.65, -79.38),
		"New York City": area.Round(40.73, -73.99),
		"London":        area.Round(51.5, -0.12),
		"Berlin":        area.Round(52.52, 13.4),
	} {
		assert.Equal(t, &expected, position.FindCityName(), expected)
	}
}

func TestCitiesOfEveryRegionAreNamed(t *testing.T) {
	t.Parallel()
	for expected, position := range map[string]area.Area{
		"Singapore": area.Round(1.35, 103.82),
		"Cairo":     area.Round(30.04, 31.24),
		"Dubai":     area.Round(25.2, 55.27),
		"Taipei":    area.Round(25.03, 121.56),
		"Belgrade":  area.Round(44.79, 20.45),
		"Kinshasa":  area.Round(-4.4, 15.3),
		"Billings":  area.Round(45.78, -108.5),
	} {
		assert.Equal(t, expected, *position.FindCityName())
	}
}

func TestCityNameKeepsItsAccents(t *testing.T) {
	t.Parallel()
	assert.Equal(t, new("São Paulo"), area.Round(-23.55, -46.63).FindCityName())
}

func TestOpenOceanHasNoName(t *testing.T) {
	t.Parallel()
	assert.Nil(t, area.Round(30, -45).FindCityName())
}

func TestDistanceCrossesTheAntimeridian(t *testing.T) {
	t.Parallel()
	assert.InDelta(t, 22.2, area.Round(0, 179.9).ComputeDistanceKm(area.Round(0, -179.9)), 0.1)
}

func TestRoundingGivesNoNegativeZero(t *testing.T) {
	t.Parallel()
	assert.False(t, math.Signbit(area.Round(51.5, -0.04).Longitude))
}
