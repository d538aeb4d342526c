package area

import (
	_ "embed"
	"fmt"
	"math"
	"strconv"
	"strings"
	"sync"
)

const (
	// Beyond maxCityDistanceKm an area has no name, because "near" would mislead.
	maxCityDistanceKm = 150
	// Rounding moves a point by up to 8 km, so a suburb that is this much nearer than its city is
	// no better a name.
	suburbMarginKm = 12
	// A degree of latitude is 111 km, so a city beyond this difference is out of range.
	maxLatitudeDifference = 1.5
)

// cityTable holds GeoNames data (CC BY 4.0), by descending population. See README.md.
//
//go:embed cities.tsv
var cityTable string

type city struct {
	name     string
	country  string
	position Area
}

var getCities = sync.OnceValue(func() []city {
	var cities []city
	for line := range strings.Lines(cityTable) {
		fields := strings.Split(strings.TrimSpace(line), "\t")
		position := Area{Latitude: mustParseDegrees(fields[2]), Longitude: mustParseDegrees(fields[3])}
		cities = append(cities, city{name: fields[0], country: fields[1], position: position})
	}
	return cities
})

func mustParseDegrees(text string) float64 {
	degrees, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(fmt.Errorf("parse coordinate in cities.tsv: %w", err))
	}
	return degrees
}

// FindCityName returns the name of a city near a, or nil when the table has none. Among the cities
// that are about as near as the nearest one, and in its country, it chooses the largest.
func (a Area) FindCityName() *string {
	var candidates []city
	var nearest city
	nearestDistanceKm := math.Inf(1)
	for _, candidate := range getCities() {
		if math.Abs(candidate.position.Latitude-a.Latitude) > maxLatitudeDifference {
			continue
		}
		candidates = append(candidates, candidate)
		if distanceKm := a.ComputeDistanceKm(candidate.position); distanceKm < nearestDistanceKm {
			nearest, nearestDistanceKm = candidate, distanceKm
		}
	}
	if nearestDistanceKm > maxCityDistanceKm {
		return nil
	}
	for _, candidate := range candidates {
		if candidate.country == nearest.country && a.ComputeDistanceKm(candidate.position) <= nearestDistanceKm+suburbMarginKm {
			return &candidate.name
		}
	}
	return &nearest.name
}
